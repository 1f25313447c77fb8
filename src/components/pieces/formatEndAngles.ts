import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import { type EndAngles, hasAngledEnd } from '@/services/model/angles';

/** `45° / 0° · flange 10° / 0°`, leaving out a plane in which both ends are square. */
export function formatEndAngles(angles: EndAngles, { t, formatAngle }: Localizer): string {
  if (!hasAngledEnd(angles)) return t('pieces.angles.square');
  const formatPair = (startDeg: number, endDeg: number): string =>
    startDeg === 0 && endDeg === 0 ? '' : `${formatAngle(startDeg)} / ${formatAngle(endDeg)}`;
  const flangeAngles = formatPair(angles.flangeStartDeg, angles.flangeEndDeg);
  return joinDetails(
    formatPair(angles.webStartDeg, angles.webEndDeg),
    flangeAngles && t('pieces.angles.flange', { angles: flangeAngles }),
  );
}
