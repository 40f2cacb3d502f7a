export { renderChart as requestChartImage } from './render-chart';
