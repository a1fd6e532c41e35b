import { Text } from 'react-native';

/** Shows the size of the PDF that it is handed. */
export const pdfViewerStandIn = () => ({
  Pages: ({ bytes }) => <Text>{`A PDF of ${bytes.length} bytes`}</Text>,
});
