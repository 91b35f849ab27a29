import { getScreenOptions } from './screen-options';

const STACK_ROUTES = ['(tabs)', 'search', 'sheets/cluster', 'reports/[reportId]', 'sign-in'].map(
  (name) => ({ key: name, name }),
);

it.each([
  { name: 'search', expectedPresentation: undefined },
  { name: 'sheets/cluster', expectedPresentation: 'transparentModal' },
  { name: 'reports/[reportId]', expectedPresentation: 'fullScreenModal' },
  { name: 'sign-in', expectedPresentation: 'fullScreenModal' },
])(
  'presents $name as $expectedPresentation in a stack with a sheet',
  ({ name, expectedPresentation }) => {
    const { presentation } = getScreenOptions({ key: name, name }, STACK_ROUTES);

    expect(presentation).toBe(expectedPresentation);
  },
);
