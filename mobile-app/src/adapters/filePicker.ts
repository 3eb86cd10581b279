import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from './types';

export async function pickFile(): Promise<PickedFile | null> {
  // File providers label CSV files with many MIME types, so the picker offers every file.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  const file = new File(asset.uri);
  return { name: asset.name, sizeBytes: file.size, readBytes: () => file.arrayBuffer() };
}
