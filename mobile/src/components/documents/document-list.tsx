import { zoneOf, type Pet, type PetDocument } from '@pet-care/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SourceButtons } from '@/components/media/source-buttons';
import { useIsOnDevice } from '@/components/media/use-files';
import { useDevice, useMay } from '@/components/shell/use-device';
import { Button } from '@/components/ui/button';
import { Card, ListCard, ListRow } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Badge, Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { openNewDocumentSheet } from './document-sheets';
import { CATEGORIES, describeDocument } from './document-words';

const PAGE = 30;

const STATES = {
  unsent: { icon: 'clock', colour: 'attention', words: 'Waiting to upload' },
  here: { icon: 'circleCheck', colour: 'done', words: 'Available offline' },
  away: { icon: 'cloudDownload', colour: 'muted', words: 'Not on this device yet' },
} as const;

function DocumentRow({ document }: { document: PetDocument }): ReactNode {
  const { id, householdId, title, category, storageKey } = document;
  const [zone, isUnsent] = useDevice(
    ({ records, queue }) =>
      [
        zoneOf(records, householdId),
        queue.some(({ command, accepted }) => command.name === 'createDocument' && command.id === id && !accepted),
      ] as const,
  );
  const isOnDevice = useIsOnDevice(storageKey);
  const { icon, colour, words } = STATES[isUnsent ? 'unsent' : isOnDevice ? 'here' : 'away'];
  return (
    <ListRow
      title={title}
      detail={describeDocument(document, zone)}
      leading={<Badge name={CATEGORIES[category].icon} />}
      trailing={<Icon name={icon} colour={colour} />}
      onPress={() => router.navigate(`/document/${id}`)}
    >
      <Caption colour={isUnsent ? colour : 'muted'}>{words}</Caption>
    </ListRow>
  );
}

export function DocumentList({ pet }: { pet: Pet }): ReactNode {
  const mayAdd = useMay(pet.householdId, 'record');
  const [shown, setShown] = useState(PAGE);
  const documents = Object.values(useDevice(({ records }) => records.documents))
    .filter(({ petId }) => petId === pet.id)
    .sort((a, b) => Date.parse(b.uploadedAt) - Date.parse(a.uploadedAt));
  return (
    <>
      {mayAdd && (
        <Card>
          <Column gap="none">
            <Text look="strong">Add a document</Text>
            <Caption>A PDF, JPEG, PNG or HEIC of up to 5 MB</Caption>
          </Column>
          <SourceButtons
            householdId={pet.householdId}
            sources={['file', 'camera', 'gallery']}
            most={1}
            onPicked={([picked]) => openNewDocumentSheet(pet, picked!)}
          />
        </Card>
      )}
      {documents.length === 0 ? (
        <EmptyState
          icon="fileText"
          title="No documents yet"
          message="Vaccine certificates, lab results and prescriptions are kept here, and open with no connection."
        />
      ) : (
        <ListCard>
          {documents.slice(0, shown).map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </ListCard>
      )}
      {documents.length > shown && <Button label="Show older" look="plain" onPress={() => setShown(shown + PAGE)} />}
    </>
  );
}
