export interface ServerAddress {
  configured: string;
  /** Whether the sign-in screen offers to change it. */
  changeable: boolean;
}

export const serverAddress: ServerAddress = {
  configured: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  changeable: true,
};
