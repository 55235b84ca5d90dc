import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen, type ScreenScrollHandle } from '@/components/Screen';
import { findCloseBlocker } from '@/domain/jobClosing';
import { hasAnyReading } from '@/domain/jobReadings';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServiceContext } from '@/hooks/useServiceContext';
import { describeError } from '@/i18n/errors';
import { JobPartsStep } from '@/screens/parts/JobPartsStep';
import type { JobDetails } from '@/services/jobDetails';
import { spacing } from '@/theme';

import { CancelJobButton } from './CancelJobButton';
import { ChecklistStep } from './ChecklistStep';
import { JobFooter } from './JobFooter';
import { PhotosStep } from './PhotosStep';
import { ReadingsStep } from './ReadingsStep';
import { RefrigerantCard } from './RefrigerantCard';
import { SaveMark } from './SaveMark';
import { SignStep } from './SignStep';
import { type JobStep, StepBar } from './StepBar';
import { useCloseJob } from './useCloseJob';
import { useJobDraft } from './useJobDraft';

/** Leaves the row above the first unanswered one visible. */
const BLOCKER_SCROLL_MARGIN = 72;

export function OpenJobView({ details }: { details: JobDetails }) {
  const { job, system, customer, photos, movements, requiresLeakCheck, visit } = details;
  const { t } = useTranslation();
  const { feedback } = useServiceContext().device;
  const { draft, saveError, changeDraft, saveChanges, flushChanges } = useJobDraft(job);
  const allowLeaving = useDiscardGuard(saveError !== null);
  const confirmAndCloseJob = useCloseJob(details);

  const blocker = findCloseBlocker(draft, requiresLeakCheck);
  const isSigned = job.signaturePath !== null || job.isCustomerUnavailable;
  const resumedStep = isSigned ? 'sign' : 'readings';
  const [step, setStep] = useState<JobStep>(blocker ? 'checklist' : resumedStep);
  const [blockedCloseCount, setBlockedCloseCount] = useState(0);
  const scrollRef = useRef<ScreenScrollHandle>(null);
  const contentRef = useRef<View>(null);
  const blockerRef = useRef<View>(null);

  useEffect(() => {
    if (blockedCloseCount === 0 || !contentRef.current) return;
    blockerRef.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(top - BLOCKER_SCROLL_MARGIN, 0) }),
    );
  }, [blockedCloseCount]);

  function openStep(newStep: JobStep) {
    Keyboard.dismiss();
    setStep(newStep);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const close = useAction(async () => {
    if (blocker) {
      feedback.playHaptic('error');
      openStep('checklist');
      setBlockedCloseCount(blockedCloseCount + 1);
      return;
    }
    await flushChanges();
    await confirmAndCloseJob();
  });

  // A visit's job needs no signature of its own, and a blocked job has passed the last step.
  const closesFromAnyStep = visit !== null || blockedCloseCount > 0;
  const stepProps = { details, draft, onChange: changeDraft };
  const shownBlocker = blockedCloseCount > 0 && step === 'checklist' ? blocker : null;
  return (
    <Screen
      title={system.label}
      subtitle={[customer.name, system.refrigerantCode].filter(Boolean).join(' · ')}
      actions={<SaveMark hasFailed={saveError !== null} />}
      headerContent={
        <StepBar
          step={step}
          onChange={openStep}
          completion={{
            checklist: blocker === null,
            readings: hasAnyReading(draft.readings),
            photos: photos.length > 0,
            parts: details.partCount + movements.length > 0,
            sign: isSigned,
          }}
        />
      }
      scrollRef={scrollRef}
      footer={
        <>
          {saveError !== null && (
            <Notice tone="danger" message={describeError(saveError, t)}>
              <Button label={t('common.retry')} variant="text" onPress={saveChanges} />
            </Notice>
          )}
          {shownBlocker && <Notice tone="danger" message={t(`jobs.blockers.${shownBlocker}`)} />}
          <JobFooter
            step={step}
            closesFromAnyStep={closesFromAnyStep}
            onOpenStep={openStep}
            close={close}
          />
        </>
      }
    >
      <View ref={contentRef} collapsable={false} style={{ gap: spacing.md }}>
        {step === 'checklist' && (
          <ChecklistStep {...stepProps} isBlocked={shownBlocker !== null} blockerRef={blockerRef} />
        )}
        {step === 'readings' && <ReadingsStep {...stepProps} />}
        {step === 'photos' && <PhotosStep jobId={job.id} photos={photos} />}
        {step === 'parts' && (
          <>
            <JobPartsStep jobId={job.id} systemId={system.id} />
            <RefrigerantCard jobId={job.id} system={system} movements={movements} />
          </>
        )}
        {step === 'sign' && <SignStep {...stepProps} />}
        {(step === 'checklist' || step === 'sign') && (
          <CancelJobButton job={job} onCancelled={allowLeaving} />
        )}
      </View>
    </Screen>
  );
}
