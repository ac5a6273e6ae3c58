/** Where others reach the server at this address, for links that leave the app. */
export const serverOrigin = (address: string): string => address;
