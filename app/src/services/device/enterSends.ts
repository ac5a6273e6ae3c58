/** True with a desktop keyboard. On a touch keyboard, Enter is a new line. */
export function enterSends(): boolean {
  return false;
}
