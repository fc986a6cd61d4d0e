export { SlidingPanel as SheetPanel } from './SlidingPanel';
