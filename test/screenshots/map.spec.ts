import { samplePosition } from '@/dev/sample/areas';
import { scene } from './support/scene';

scene('the map and its banners', async ({ phone, shoot }) => {
  await phone.launch({ airplaneMode: true });
  await shoot('map-first-launch-offline');

  await phone.flip({ airplaneMode: false, feedFault: 'delay' });
  await shoot('map-loading');

  await phone.flip({ feedFault: 'none' });
  await phone.text(/^Loading trails/).waitFor({ state: 'hidden', timeout: 0 });
  await phone.map.idle();
  await shoot('map-three-states');

  await phone.map.jumpTo(samplePosition('Larkspur Sno-Park'), 11);
  await shoot('map-download-offer');

  await phone.tap('Layers');
  await shoot('map-layers');
  await phone.text('Summer trail').scrollIntoViewIfNeeded();
  await shoot('map-legend-lines');
  await phone.text(/^A number counts/).scrollIntoViewIfNeeded();
  await shoot('map-legend-places');
  await phone.tap('Close');

  await phone.map.jumpTo(samplePosition('Ember Butte Loop'), 12, 30);
  await shoot('map-closures-turned');

  await phone.relaunch({ feedFault: 'fail' });
  await phone.map.jumpTo([-112, 47], 5);
  await shoot('map-outside-coverage');

  await phone.relaunch({ airplaneMode: true, location: 'denied' });
  await phone.map.jumpTo(samplePosition('Larkspur Sno-Park'), 11);
  await shoot('map-offline-not-downloaded');
});
