export { default as common } from './common.json';
export { default as map } from './map.json';
