/** The way on after a crash. */
export const restartApp = (drawAgain: () => void): void => drawAgain();
