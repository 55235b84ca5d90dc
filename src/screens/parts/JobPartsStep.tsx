import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { Stack } from '@/components/Stack';
import { addJobPart, listJobPartLines } from '@/database/jobParts';
import { listSystemParts } from '@/database/systemParts';
import type { Part } from '@/domain/part';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServiceContext } from '@/hooks/useServiceContext';

import { JobPartLines } from './JobPartLines';
import { LinkedPartRow } from './LinkedPartRow';
import { PartPicker } from './PartPicker';

export function JobPartsStep({ jobId, systemId }: { jobId: string; systemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServiceContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: suggestedParts = [] } = useDatabaseQuery(
    ['suggestedJobParts', jobId, systemId],
    async (session) => {
      const lines = await listJobPartLines(session, jobId);
      const linkedParts = await listSystemParts(session, systemId);
      return linkedParts.filter((part) => !lines.some((line) => line.partId === part.id));
    },
  );

  const addPart = useAction((part: Part) => {
    setIsPickerOpen(false);
    return database.runTransaction((session) => addJobPart(session, jobId, part.id, '1'));
  });

  return (
    <Stack gap="md">
      <JobPartLines jobId={jobId} />
      <Columns minimumWidth={130}>
        <Button
          label={t('parts.job.search')}
          icon="search"
          variant="secondary"
          onPress={() => setIsPickerOpen(true)}
        />
        <Button
          label={t('parts.scan')}
          icon="barcode-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Scanner', { mode: 'job', jobId })}
        />
      </Columns>
      {suggestedParts.length > 0 && (
        <ListCard title={t('parts.picker.linked')}>
          {suggestedParts.map((part) => (
            <LinkedPartRow
              key={part.id}
              part={part}
              trailing={
                <IconButton
                  icon="add"
                  label={t('parts.job.add', { name: part.name })}
                  onPress={() => addPart.run(part)}
                />
              }
            />
          ))}
        </ListCard>
      )}
      {isPickerOpen && (
        <PartPicker
          systemId={systemId}
          onSelect={addPart.run}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Stack>
  );
}
