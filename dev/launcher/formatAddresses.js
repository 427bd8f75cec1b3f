function maskPassword(databaseUrl) {
  const url = new URL(databaseUrl);
  url.password &&= '***';
  url.searchParams.delete('password');
  return url.href;
}

/** Returns the text that tells a developer where to open the running services. */
export function formatAddresses(config) {
  const { databaseUrl, apiPort, metroPort, previewPort, lanAddress, phoneApiUrl } = config;
  return `
Yau Lok is running. Press Ctrl+C to stop it.

  Browser preview   http://localhost:${previewPort}
  Metro for phones  http://${lanAddress}:${metroPort}
  API               http://localhost:${apiPort} (phones use ${phoneApiUrl})
  Database          ${maskPassword(databaseUrl)}

To install the app on a phone: npm run android, or npm run ios
To change this database: npm run dev:admin -- <command>, not npm run admin
Each start restores the campus network and the sample content.
`;
}
