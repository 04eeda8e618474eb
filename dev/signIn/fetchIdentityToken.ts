import axios from 'axios';

/** Asks the dev API's token issuer for an identity token of subject. */
export async function fetchIdentityToken(serverUrl: string, subject: string): Promise<string> {
  const url = `${serverUrl}/dev/identity-tokens`;
  return (await axios.post<{ identityToken: string }>(url, { subject })).data.identityToken;
}
