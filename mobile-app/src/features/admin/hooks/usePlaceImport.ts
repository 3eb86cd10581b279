import { MAX_IMPORT_BYTES, type PlaceImportQuery, type PlaceKind } from '@liftline/domain';
import { useMutation } from '@tanstack/react-query';
import type { PickedFile } from '@/adapters/types';
import { ApiError } from '@/api/ApiError';
import { queryKeys } from '@/api/queryKeys';
import { useAdapters } from '@/providers/appScope';
import { useApi } from '@/providers/userScope';
import { useAdminMutation } from './useAdminMutation';

export type ColumnChoice = Omit<PlaceImportQuery, 'kind' | 'dryRun'>;

interface ImportRequest {
  file: PickedFile;
  columns: ColumnChoice;
}

/** `preview` is a dry run. `commit` imports with the file and the columns of that preview. */
export function usePlaceImport(kind: PlaceKind) {
  const { places } = useApi();
  const { pickFile } = useAdapters();

  async function uploadFile({ file, columns }: ImportRequest, dryRun: boolean) {
    // Checked on the phone, so that an oversized file is neither read into memory nor uploaded.
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
      throw new ApiError('PAYLOAD_TOO_LARGE', {
        fields: {
          file: `This file is larger than ${MAX_IMPORT_BYTES / 2 ** 20} MB. Split it, or remove the columns you don’t need.`,
        },
      });
    }
    return places.importPlaces(await file.readBytes(), { ...columns, kind, dryRun });
  }

  const preview = useMutation({
    mutationFn: (request: ImportRequest) => uploadFile(request, true),
  });
  const commit = useAdminMutation({
    sendChange: (request: ImportRequest) => uploadFile(request, false),
    queryKey: queryKeys.places.all,
  });
  const fileChoice = useMutation({
    mutationFn: pickFile,
    onSuccess: (file) => {
      if (file) {
        commit.reset();
        preview.mutate({ file, columns: {} });
      }
    },
  });

  return { fileChoice, preview, commit };
}
