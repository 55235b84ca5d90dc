import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import Pdf from 'react-native-pdf';

import { PdfViewer } from './PdfViewer';

jest.mock('react-native-pdf', () => jest.fn(() => null));

const getPdfProps = () => Pdf.mock.lastCall[0];
const createViewer = (props) => (
  <PdfViewer uri="file:///a.pdf" initialPageNumber={4} onPageChange={jest.fn()} {...props} />
);

it('keeps the page prop constant, since a change reloads the document on Android', () => {
  const { rerender } = render(createViewer());
  rerender(createViewer({ initialPageNumber: 9 }));
  expect(getPdfProps().page).toBe(4);
});

it('jumps to a page through the native command', () => {
  const ref = createRef();
  const setPage = jest.fn();
  render(createViewer({ ref }));
  getPdfProps().ref.current = { setPage };

  ref.current.goToPage(12);
  expect(setPage).toHaveBeenCalledWith(12);
});

it('reports the current page on each load and page change', () => {
  const onPageChange = jest.fn();
  render(createViewer({ onPageChange }));

  getPdfProps().onLoadComplete(30);
  getPdfProps().onPageChanged(5, 30);
  getPdfProps().onLoadComplete(30);

  expect(onPageChange.mock.calls).toEqual([
    [4, 30],
    [5, 30],
    [5, 30],
  ]);
});
