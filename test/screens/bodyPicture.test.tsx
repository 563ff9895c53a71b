import { render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { listBodies } from '../../src/api/catalog';
import { BodyPicture } from '../../src/components/catalog/BodyPicture';

function getImagePath() {
  return screen.UNSAFE_getByType(Image).props.source.testUri;
}

describe.each(listBodies())('the picture of $name', ({ id }) => {
  test('is its own thumbnail in a row', () => {
    render(<BodyPicture bodyId={id} />);
    expect(getImagePath()).toContain(`assets/bodies/thumbnails/${id}.png`);
  });

  test('is its own full image at a large size', () => {
    render(<BodyPicture bodyId={id} size={156} />);
    expect(getImagePath()).toContain(`assets/bodies/${id}.png`);
  });
});
