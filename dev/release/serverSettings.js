/** The least that the production server starts with. The file server's address leads nowhere. */
export const REQUIRED_SERVER_SETTINGS = {
  APP_ID: "it.tribunetta.app",
  S3_ENDPOINT: "http://127.0.0.1:9423/unused",
  S3_REGION: "local",
  S3_PRIVATE_BUCKET: "private",
  S3_PUBLIC_BUCKET: "public",
  S3_PUBLIC_URL: "http://127.0.0.1:9423/unused/public",
  S3_ACCESS_KEY_ID: "unused",
  S3_SECRET_ACCESS_KEY: "unused",
};
