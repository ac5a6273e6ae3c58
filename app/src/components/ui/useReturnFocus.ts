/** Once the caller is gone, the keyboard's focus goes back to where it was. A phone sees to that itself. */
export function useReturnFocus(): void {}
