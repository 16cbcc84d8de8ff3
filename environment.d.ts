declare namespace NodeJS {
  interface ProcessEnv {
    /** The server's address. Expo writes it into the bundle, and `npm run dev` sets it. */
    EXPO_PUBLIC_API_URL: string;
  }
}
