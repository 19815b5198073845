export { default as chart } from './chart.json';
export { default as common } from './common.json';
export { default as dial } from './dial.json';
export { default as formula } from './formula.json';
export { default as names } from './names.json';
export { default as reading } from './reading.json';
export { default as shell } from './shell.json';
