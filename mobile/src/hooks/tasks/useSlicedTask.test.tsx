import { render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from 'react-native';

import { useSlicedTask } from './useSlicedTask';

function* createFailingTask() {
  yield 0.5;
  throw new Error('task failed');
}

function TaskRunner() {
  useSlicedTask(createFailingTask);
  return null;
}

describe('useSlicedTask', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  it('passes the error of a task to the error boundary', async () => {
    render(
      <ErrorBoundary fallbackRender={({ error }) => <Text>{error.message}</Text>}>
        <TaskRunner />
      </ErrorBoundary>,
    );

    expect(await screen.findByText('task failed')).toBeOnTheScreen();
  });
});
