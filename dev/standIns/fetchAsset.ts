import { Asset } from 'expo-asset';

/** Requests a bundled asset from the preview's own server. */
export async function fetchAsset(assetId: number): Promise<Response> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  if (!response.ok) throw new Error(`${response.url} responded with status ${response.status}`);
  return response;
}
