import { createContext, useContext } from 'react';

export const TabBarInset = createContext(0);

/** How much of a screen's foot the floating tab bar covers. List, Column, Empty and Footer keep clear of it. */
export const useTabBarInset = (): number => useContext(TabBarInset);
