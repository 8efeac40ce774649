// The CLI's discovery process does not inherit this, and firebase-admin would probe the cloud metadata address.
process.env.METADATA_SERVER_DETECTION = 'none';
