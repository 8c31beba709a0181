import { mayChangeEntry, zoneOf, type PetDocument } from '@pet-care/core';
import { useState, type ReactNode } from 'react';
import { useDevice } from '@/components/shell/use-device';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Screen, goBack } from '@/components/ui/screen';
import { Caption } from '@/components/ui/text';
import { engine } from '@/state/current-engine';
import { space } from '@/theme';
import { deleteDocument, openEditDocumentSheet } from './document-sheets';
import { DocumentView } from './document-view';
import { describeDocument, describeFile } from './document-words';

const MOST_ZOOM = 4;

export function DocumentScreen({ document }: { document: PetDocument }): ReactNode {
  const [zoom, setZoom] = useState(1);
  const { zone, mayChange } = useDevice(({ records, user }) => ({
    zone: zoneOf(records, document.householdId),
    mayChange: mayChangeEntry(records, 'documents', document, user?.id ?? ''),
  }));
  const remove = async (): Promise<void> => {
    if (await deleteDocument(document)) goBack();
  };
  const edit = mayChange && (
    <IconButton icon="pencil" label="Edit document" onPress={() => openEditDocumentSheet(document)} />
  );
  const footer = (
    <Row>
      <Row gap="xs" grow>
        <IconButton icon="minus" label="Zoom out" onPress={() => setZoom(Math.max(1, zoom - 1))} />
        <Caption aria-live="polite">{`${zoom * 100}%`}</Caption>
        <IconButton icon="plus" label="Zoom in" onPress={() => setZoom(Math.min(MOST_ZOOM, zoom + 1))} />
      </Row>
      <IconButton icon="share" label="Share a copy" onPress={() => engine.files.share(document)} />
      {mayChange && <IconButton icon="trash" label="Delete document" colour="danger" onPress={remove} />}
    </Row>
  );
  return (
    <Screen title={document.title} action={edit} footer={footer} isList>
      <Caption style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        {describeDocument(document, zone)} · {describeFile(document)}
      </Caption>
      <DocumentView key={document.storageKey} document={document} zoom={zoom} />
    </Screen>
  );
}
