export { type FerryScript, scriptedFerries } from './scripted';
export { createSimulatedFerries } from './simulated';
