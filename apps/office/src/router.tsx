import { createBrowserRouter, Navigate } from 'react-router';
import { Desk } from './layout/Desk';
import { SECTIONS } from './layout/sections';

export const router = createBrowserRouter(
  [
    {
      Component: Desk,
      children: [
        ...SECTIONS.flatMap(({ path, Page, Editor }) => [
          { path, Component: Page },
          ...(Editor ? [{ path: `${path}/:id`, Component: Editor }] : []),
        ]),
        { path: '*', element: <Navigate to="/vendors" replace /> },
        { index: true, element: <Navigate to="/vendors" replace /> },
      ],
    },
  ],
  { basename: '/office' },
);
