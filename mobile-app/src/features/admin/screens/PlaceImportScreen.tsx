import { MAX_IMPORT_ROWS } from '@liftline/domain';
import { useState } from 'react';
import { getErrorDetails } from '@/api/ApiError';
import { ListRow } from '@/components/composite/ListRow';
import { SubmitButton } from '@/components/composite/SubmitButton';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { SkeletonCards } from '@/components/feedback/SkeletonCards';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { TextButton } from '@/components/ui/TextButton';
import type { ScreenProps } from '@/navigation/routes';
import { formatCount } from '@/utils/formatText';
import { PLACE_KIND_LABELS } from '@/utils/labels';
import { ColumnSheet } from '../components/ColumnSheet';
import { ImportPreview } from '../components/ImportPreview';
import { formatPlaceCount } from '../countText';
import { usePlaceImport } from '../hooks/usePlaceImport';

export function PlaceImportScreen({ navigation, route }: ScreenProps<'PlaceImport'>) {
  const { kind } = route.params;
  const { fileChoice, preview, commit } = usePlaceImport(kind);
  const [isChoosingColumns, setIsChoosingColumns] = useState(false);

  const request = preview.variables;
  const headers = preview.data?.headers ?? getErrorDetails(preview.error).headers;
  const chooseFile = () => fileChoice.mutate();
  const header = (
    <ScreenHeader
      title={`Import ${PLACE_KIND_LABELS[kind].toLowerCase()}s`}
      onBack={() => navigation.goBack()}
    />
  );

  if (commit.data) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <EmptyView
          icon="checkmark"
          tone="success"
          title={`${formatPlaceCount(commit.data.importedCount, kind)} imported`}
          message="Crews can find them on the request map now."
        />
      </Screen>
    );
  }

  function renderMainAction() {
    if (request && preview.data?.importedCount) {
      return (
        <SubmitButton
          label={`Import ${formatPlaceCount(preview.data.importedCount, kind)}`}
          isLoading={commit.isPending}
          error={commit.error}
          onPress={() => commit.mutate(request)}
        />
      );
    }
    if (preview.isError && headers) {
      return <Button label="Choose columns" onPress={() => setIsChoosingColumns(true)} />;
    }
    return (
      <SubmitButton
        label="Choose a file"
        isLoading={fileChoice.isPending || preview.isPending}
        error={fileChoice.error}
        onPress={chooseFile}
      />
    );
  }

  return (
    <Screen header={header} footer={renderMainAction()}>
      {request ? (
        <>
          <Card isList>
            <ListRow
              leading={<IconTile icon="document-text" />}
              title={request.file.name}
              subtitle="Nothing is saved until you import."
              trailing={<TextButton label="Change" onPress={chooseFile} />}
            />
          </Card>
          <ErrorNotice error={preview.error} onRetry={() => preview.mutate(request)} />
        </>
      ) : (
        <EmptyView
          icon="document-text"
          title="Choose a CSV file"
          message={`It needs columns for name, latitude and longitude, and can have up to ${formatCount(MAX_IMPORT_ROWS, 'row')}.`}
        />
      )}
      {preview.isPending && <SkeletonCards />}
      {preview.data && (
        <ImportPreview
          kind={kind}
          result={preview.data}
          onEditColumns={() => setIsChoosingColumns(true)}
        />
      )}
      {isChoosingColumns && request && headers && (
        <ColumnSheet
          headers={headers}
          columns={preview.data?.columns}
          onClose={() => setIsChoosingColumns(false)}
          onChoose={(columns) => {
            setIsChoosingColumns(false);
            preview.mutate({ file: request.file, columns });
          }}
        />
      )}
    </Screen>
  );
}
