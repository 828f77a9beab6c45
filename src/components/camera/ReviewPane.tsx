import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePhotosLocked } from '../../hooks/usePhotoLock';
import type { CaptureFlow, CaptureStep } from '../../store/photos/captureFlow';
import { Banner, type BannerProps } from '../Banner';
import { CapsuleButton } from '../CapsuleButton';
import { LockedPhoto } from '../lock/LockedPhoto';
import { Picture } from '../Picture';
import { ButtonPair } from './ButtonPair';
import { blockedCopy, noticeCopy, REPLACES } from './cameraCopy';
import { CameraLayout } from './CameraLayout';
import { CameraMessage } from './CameraMessage';
import { PhotoFrame } from './PhotoFrame';

type StepWithPhoto = Extract<CaptureStep, { photo: unknown }>;

interface ReviewPaneProps {
  flow: CaptureFlow;
  step: StepWithPhoto | Extract<CaptureStep, { name: 'blocked' }>;
  /** The day has a photo already. */
  replaces: boolean;
  /** The day's deadline has passed, so a retake would throw away its last photo. */
  overdue: boolean;
}

function noticeFor(step: StepWithPhoto, replaces: boolean): BannerProps {
  if (step.name === 'checking' || step.name === 'not_saved')
    return noticeCopy[step.name];
  const notice = noticeCopy[step.faceCheck];
  if (!replaces) return notice;
  const kept = step.faceCheck === 'unchecked' ? `${notice.detail} ` : '';
  return { ...notice, detail: kept + REPLACES };
}

/** Whoever took the photo may see it, so the lock covers it only once the app has been left. */
function NewPhoto({ uri }: { uri: string }): ReactElement {
  const { onBackground } = useServices();
  const [left, setLeft] = useState(false);
  useEffect(() => onBackground(() => setLeft(true)), [onBackground]);
  return usePhotosLocked() && left ? (
    <LockedPhoto size="full" />
  ) : (
    <Picture uri={uri} fit="contain" label="The photo you just took" />
  );
}

export function ReviewPane({
  flow,
  step,
  replaces,
  overdue,
}: ReviewPaneProps): ReactElement {
  const blocked = step.name === 'blocked';
  const saving = step.name === 'saving' || step.name === 'saved';
  useAnnouncement(
    'faceCheck' in step ? noticeCopy[step.faceCheck].title : null,
  );
  return (
    <CameraLayout
      controls={
        <ButtonPair>
          <CapsuleButton
            label="Retake"
            look={blocked ? 'primary' : 'secondary'}
            disabled={saving || (overdue && !blocked)}
            onPress={flow.abandon}
          />
          <CapsuleButton
            label="Save"
            look={blocked ? 'secondary' : 'primary'}
            busy={saving}
            disabled={blocked || step.name === 'checking'}
            onPress={() => void flow.save()}
          />
        </ButtonPair>
      }
    >
      {blocked ? (
        <CameraMessage {...blockedCopy[step.by]} />
      ) : (
        <>
          <PhotoFrame>
            <NewPhoto uri={step.photo.uri} />
          </PhotoFrame>
          {overdue && !saving && <Banner {...noticeCopy.too_late_to_retake} />}
          <Banner {...noticeFor(step, replaces)} />
        </>
      )}
    </CameraLayout>
  );
}
