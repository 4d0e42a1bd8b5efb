// Fails an EAS build whose app would throw at launch. It runs before packages are installed.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;

if (!apiUrl?.startsWith('https://')) {
  console.error(
    `EXPO_PUBLIC_API_URL is ${JSON.stringify(apiUrl)}: set it to the server's https: URL ` +
      'in the EAS environment of this build profile (see docs/store-builds.md).',
  );
  process.exit(1);
}
