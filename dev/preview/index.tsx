import { registerRootComponent } from 'expo';
import { type ReactNode, use } from 'react';
import { App } from '@/app/App';
import { PhoneFrame } from './PhoneFrame';
import { flipSwitches } from './feed';
import { exposeRemoteControl } from './remoteControl';
import { previewServices } from './standIns/previewServices';
import { applyTextScale } from './textScale';

const faultIsSet = flipSwitches({});
exposeRemoteControl();
applyTextScale();

function Preview(): ReactNode {
  use(faultIsSet);
  return (
    <PhoneFrame>
      <App services={previewServices} />
    </PhoneFrame>
  );
}

registerRootComponent(Preview);
