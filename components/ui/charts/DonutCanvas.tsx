import { Pie, PolarChart } from 'victory-native';

interface DonutCanvasProps {
  slices: { label: string; value: number; color: string }[];
  gapColor: string;
}

export default function DonutCanvas({ slices, gapColor }: DonutCanvasProps) {
  return (
    <PolarChart data={slices} labelKey="label" valueKey="value" colorKey="color">
      <Pie.Chart innerRadius="68%" startAngle={-90}>
        {() => (
          <>
            <Pie.Slice />
            {slices.length > 1 && (
              <Pie.SliceAngularInset angularInset={{ angularStrokeWidth: 3, angularStrokeColor: gapColor }} />
            )}
          </>
        )}
      </Pie.Chart>
    </PolarChart>
  );
}
