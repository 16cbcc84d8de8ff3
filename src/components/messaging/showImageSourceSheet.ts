import type { ImageSource } from '../../services/images';
import { showActionSheet } from '../ui';

export function showImageSourceSheet(onSelect: (source: ImageSource) => void): void {
  showActionSheet({
    title: 'Add a photo',
    actions: [
      { label: 'Take a photo', icon: 'camera', onPress: () => onSelect('camera') },
      { label: 'Choose from library', icon: 'images', onPress: () => onSelect('library') },
    ],
  });
}
