import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import { Card } from './Card';
import { lightTheme } from '../theme/themes';

jest.useFakeTimers();

describe('Card', () => {
  it('shows its content before any animation frame', () => {
    render(
      <ThemeProvider theme={lightTheme}>
        <Card>
          <Text>Content</Text>
        </Card>
      </ThemeProvider>,
    );

    expect(screen.getByText('Content')).toBeVisible();
  });
});
