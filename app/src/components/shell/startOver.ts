/** The way on after a crash. */
export const startOver = (drawAgain: () => void): void => drawAgain();
