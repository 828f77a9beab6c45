import type { ReactElement } from 'react';
import type { CaptureFlow, CaptureStep } from '../../store/photos/captureFlow';
import { Banner, type BannerProps } from '../Banner';
import { CapsuleButton } from '../CapsuleButton';
import { Picture } from '../Picture';
import { ButtonPair } from './ButtonPair';
import { faceCopy, noticeCopy, REPLACES } from './cameraCopy';
import { CameraLayout } from './CameraLayout';
import { CameraMessage } from './CameraMessage';
import { PhotoFrame } from './PhotoFrame';

type StepWithPhoto = Extract<CaptureStep, { photo: unknown }>;

interface ReviewPaneProps {
  flow: CaptureFlow;
  step: StepWithPhoto | { name: 'face' };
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

export function ReviewPane({
  flow,
  step,
  replaces,
  overdue,
}: ReviewPaneProps): ReactElement {
  const blocked = step.name === 'face';
  const saving = step.name === 'saving' || step.name === 'saved';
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
        <CameraMessage {...faceCopy} />
      ) : (
        <>
          <PhotoFrame>
            <Picture
              uri={step.photo.uri}
              fit="contain"
              label="The photo you just took"
            />
          </PhotoFrame>
          {overdue && !saving && <Banner {...noticeCopy.too_late_to_retake} />}
          <Banner {...noticeFor(step, replaces)} />
        </>
      )}
    </CameraLayout>
  );
}
