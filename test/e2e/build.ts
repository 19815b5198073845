import { exportWeb } from '@/scripts/web-build';

export default function build() {
    exportWeb('dev');
}
