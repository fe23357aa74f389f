export const DEV_SERVER_PORT = 8090;
