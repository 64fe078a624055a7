import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { BaseDrawing } from '../../map/drawBase';
import { LAYER_STYLES } from '../../map/layerStyles';
import { useColors } from '../../theme';
import type { Box } from '../../transit/map/world';
import { BaseLabel } from './BaseLabel';

export function BaseLayers({ base, picture }: { base: BaseDrawing; picture: Box }): ReactElement {
  const colors = useColors();
  return (
    <>
      <G transform={base.transform} strokeLinecap="round" strokeLinejoin="round">
        {base.layers.map(({ layer, outline, width }) => {
          const color = colors[LAYER_STYLES[layer].color];
          const paint = width
            ? { fill: 'none', stroke: color, strokeWidth: width }
            : { fill: color };
          return <Path key={layer} testID={`map-${layer}-layer`} d={outline} {...paint} />;
        })}
      </G>
      {base.labels.map((label, index) => (
        <BaseLabel key={index} {...label} />
      ))}
      {/* Beyond its edge the map must not pass for land, since that may be open sea. */}
      <Path
        d={outlineOf(picture) + outlineOf(base.mapped)}
        fillRule="evenodd"
        fill={colors.mapUnknown}
      />
    </>
  );
}

function outlineOf({ x, y, width, height }: Box): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}
