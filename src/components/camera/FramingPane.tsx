import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { STARTING, usePreviewStatus } from '../../hooks/usePreviewStatus';
import { useProfile } from '../../hooks/useProfile';
import type { CaptureFlow, CaptureStep } from '../../store/photos/captureFlow';
import { text } from '../../styles/text';
import { Banner } from '../Banner';
import { ADVICE, noticeCopy } from './cameraCopy';
import { CameraLayout } from './CameraLayout';
import { Countdown } from './Countdown';
import { DayOneGuide } from './DayOneGuide';
import { FaultPane } from './FaultPane';
import { PhotoFrame } from './PhotoFrame';
import { ShutterControls } from './ShutterControls';
import { Silhouette } from './Silhouette';
import { Viewfinder } from './Viewfinder';

interface FramingPaneProps {
  flow: CaptureFlow;
  step: CaptureStep;
  dayOneFile?: string;
}

/** The live preview. The camera runs only while this is on screen. */
export function FramingPane({
  flow,
  step,
  dayOneFile,
}: FramingPaneProps): ReactElement {
  const facing = useProfile(({ cameraFacing }) => cameraFacing);
  const focused = useIsFocused();
  const [preview, report] = usePreviewStatus(flow.cancelCountdown);
  if (preview.name === 'fault') {
    return <FaultPane fault={preview.fault} onRetry={() => report(STARTING)} />;
  }
  return (
    <CameraLayout
      controls={<ShutterControls flow={flow} step={step} preview={preview} />}
    >
      <PhotoFrame>
        {focused && (
          <Viewfinder key={facing} facing={facing} onChange={report} />
        )}
        <Silhouette />
        {dayOneFile && <DayOneGuide file={dayOneFile} />}
        {step.name === 'counting' && <Countdown seconds={step.secondsLeft} />}
      </PhotoFrame>
      {step.name === 'framing' && step.failure ? (
        <Banner {...noticeCopy[step.failure]} />
      ) : (
        <Text style={[text.explanationBright, text.centred]}>{ADVICE}</Text>
      )}
    </CameraLayout>
  );
}
