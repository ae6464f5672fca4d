import { registerRootComponent } from 'expo';
import { Workbench } from './panel/Workbench';
import { Phone } from './Phone';

const MIN_WORKBENCH_WIDTH = 820;

// The workbench loads this page again in a phone-sized frame, so that modals and window dimensions match a phone's.
registerRootComponent(window.innerWidth >= MIN_WORKBENCH_WIDTH ? Workbench : Phone);
