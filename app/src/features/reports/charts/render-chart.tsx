import { drawAsPicture, Skia } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Bar, CartesianChart, Pie, PolarChart } from 'victory-native';
import type { Chart } from './chart';

const SLICE_GAP_RATIO = 0.012;
const BAR_WIDTH_RATIO = 0.5;
const HIDDEN_AXIS = { lineWidth: 0, labelOffset: 0, tickCount: 0 };

function DonutChart({ items, width, height }: Chart): ReactElement {
  const data = items.map((item, index) => ({ ...item, index }));
  const gap = { angularStrokeWidth: width * SLICE_GAP_RATIO, angularStrokeColor: 'black' };
  return (
    <PolarChart
      headless
      explicitSize={{ width, height }}
      data={data}
      labelKey="index"
      valueKey="value"
      colorKey="color"
    >
      <Pie.Chart innerRadius="74%" startAngle={-90}>
        {() => (
          <>
            <Pie.Slice />
            {data.length > 1 && <Pie.SliceAngularInset angularInset={gap} blendMode="clear" />}
          </>
        )}
      </Pie.Chart>
    </PolarChart>
  );
}

function BarChart({ items, width, height }: Chart): ReactElement {
  const data = items.map(({ value }, index) => ({ value, index }));
  const barWidth = (width / data.length) * BAR_WIDTH_RATIO;
  const cornerRadius = barWidth / 14;
  return (
    <CartesianChart
      headless
      explicitSize={{ width, height }}
      data={data}
      xKey="index"
      yKeys={['value']}
      // Each bar is centred in an equal column, so that labels can be laid out beneath it.
      domain={{ x: [-0.5, data.length - 0.5], y: [0, Math.max(...data.map(({ value }) => value))] }}
      xAxis={HIDDEN_AXIS}
      yAxis={[HIDDEN_AXIS]}
      frame={{ lineWidth: 0 }}
    >
      {({ points, chartBounds }) =>
        points.value.map((point, index) => (
          <Bar
            key={index}
            points={[point]}
            chartBounds={chartBounds}
            barWidth={barWidth}
            color={items[index]?.color}
            roundedCorners={{ topLeft: cornerRadius, topRight: cornerRadius }}
          />
        ))
      }
    </CartesianChart>
  );
}

/**
 * Draws a chart once, on the CPU. Unlike a live canvas, the resulting image needs no WebGL, takes
 * no touches and is always included when a view is captured. `chart` is sized in pixels.
 */
export async function renderChart(chart: Chart): Promise<string> {
  const { width, height } = chart;
  const ChartComponent = chart.kind === 'donut' ? DonutChart : BarChart;
  const picture = await drawAsPicture(<ChartComponent {...chart} />);

  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia could not allocate a surface of ${width}x${height}`);
  surface.getCanvas().drawPicture(picture);
  const image = surface.makeImageSnapshot();
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  for (const resource of [image, surface, picture]) resource.dispose();
  return uri;
}
