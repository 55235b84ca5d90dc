import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ListCard } from '@/components/ListCard';
import type { JobDraft } from '@/domain/job';
import { saveJobDraft } from '@/database/jobs';
import { useAutosavedDraft } from '@/hooks/useAutosavedDraft';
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
import { buildJobHeader } from './jobHeader';
import { JobSystemRow } from './JobSystemRow';
import { PhotosStep } from './PhotosStep';
import { ReadingsStep } from './ReadingsStep';
import { RefrigerantCard } from './RefrigerantCard';
import { SaveMark } from './SaveMark';
import { SignStep } from './SignStep';
import { type JobStep, StepBar } from './StepBar';
import { useCloseJob } from './useCloseJob';

/** Leaves the row above the first unanswered one visible. */
const BLOCKER_SCROLL_MARGIN = 72;

export function OpenJobView({ details }: { details: JobDetails }) {
  const { job, system, photos, parts, movements, requiresLeakCheck, visit } = details;
  const { t } = useTranslation();
  const { database, device } = useServiceContext();
  const navigation = useNavigation();
  const { draft, saveError, changeDraft, saveChanges, flushChanges } = useAutosavedDraft(
    job,
    (changes: Partial<JobDraft>) =>
      database.runTransaction((session) => saveJobDraft(session, job.id, changes)),
  );
  const allowLeaving = useDiscardGuard(saveError !== null);
  const confirmAndCloseJob = useCloseJob({ ...details, job: draft });

  const blocker = findCloseBlocker(draft, requiresLeakCheck);
  const resumedStep = job.isCustomerUnavailable ? 'sign' : 'readings';
  const [step, setStep] = useState<JobStep>(blocker ? 'checklist' : resumedStep);
  const [blockedAttemptCount, setBlockedAttemptCount] = useState(0);
  const [wasCloseRequested, setWasCloseRequested] = useState(false);
  const scrollRef = useRef<ScreenScrollHandle>(null);
  const contentRef = useRef<View>(null);
  const blockerRef = useRef<View>(null);

  useEffect(() => {
    if (blockedAttemptCount === 0 || !contentRef.current) return;
    blockerRef.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(top - BLOCKER_SCROLL_MARGIN, 0) }),
    );
  }, [blockedAttemptCount]);

  function openStep(newStep: JobStep) {
    Keyboard.dismiss();
    setStep(newStep);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  /** A signature locks the job, so signing needs the same answers as closing. */
  const guardedAction = useAction(async (action: () => Promise<void> | void) => {
    if (blocker) {
      device.feedback.playHaptic('error');
      openStep('checklist');
      setBlockedAttemptCount(blockedAttemptCount + 1);
      return;
    }
    await flushChanges();
    await action();
  });

  function requestSignature() {
    guardedAction.run(() =>
      navigation.navigate('Signature', { ownerType: 'job', ownerId: job.id }),
    );
  }

  function requestClose() {
    setWasCloseRequested(true);
    guardedAction.run(confirmAndCloseJob);
  }

  // A visit's job needs no signature of its own, and a blocked close has passed the last step.
  const closesFromAnyStep = visit !== null || (wasCloseRequested && blockedAttemptCount > 0);
  const stepProps = { details, draft, onChange: changeDraft };
  const shownBlocker = blockedAttemptCount > 0 && step === 'checklist' ? blocker : null;
  return (
    <Screen
      {...buildJobHeader(details)}
      actions={<SaveMark hasFailed={saveError !== null} />}
      headerContent={
        <StepBar
          step={step}
          onChange={openStep}
          completion={{
            checklist: blocker === null,
            readings: hasAnyReading(draft.readings),
            photos: photos.length > 0,
            parts: parts.length + movements.length > 0,
            sign: draft.isCustomerUnavailable,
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
            onClose={requestClose}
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
        {step === 'sign' && <SignStep {...stepProps} onSign={requestSignature} />}
        {step === 'checklist' && (
          <ListCard>
            <JobSystemRow systemId={system.id} />
          </ListCard>
        )}
        {(step === 'checklist' || step === 'sign') && (
          <CancelJobButton job={job} onCancelled={allowLeaving} />
        )}
      </View>
    </Screen>
  );
}
