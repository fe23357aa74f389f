import { render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import { Path } from 'react-native-svg';
import { WeatherIcon } from './WeatherIcon.js';

test.each([false, true])('every WMO code has a picture, with isNight %s', (isNight) => {
  for (const weatherCode of [null, ...range(100)]) {
    render(<WeatherIcon weatherCode={weatherCode} size={28} isNight={isNight} />);

    expect(screen.UNSAFE_getAllByType(Path).length).toBeGreaterThan(0);
  }
});
