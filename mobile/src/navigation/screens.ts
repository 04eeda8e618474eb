import type { ComponentType } from 'react';

import type {
  AppParamList,
  BrowseParamList,
  FullScreenParamList,
  ScreenProps,
  TabRootParamList,
} from './routes';
import { BackupsScreen } from '../screens/backups/BackupsScreen';
import { BrandScreen } from '../screens/catalog/BrandScreen';
import { CatalogScreen } from '../screens/catalog/CatalogScreen';
import { CustomPaintsScreen } from '../screens/catalog/CustomPaintsScreen';
import { PaintTypeScreen } from '../screens/catalog/PaintTypeScreen';
import { StandardScreen } from '../screens/catalog/StandardScreen';
import { ColorMapScreen } from '../screens/color/map/ColorMapScreen';
import { MixScreen } from '../screens/color/mix/MixScreen';
import { PhotoColorScreen } from '../screens/color/photo/PhotoColorScreen';
import { ScaleCalculatorScreen } from '../screens/color/scale/ScaleCalculatorScreen';
import { SchemeWheelScreen } from '../screens/color/scheme/SchemeWheelScreen';
import { SimilarPaintsScreen } from '../screens/color/similar/SimilarPaintsScreen';
import { CustomPaintEditorScreen } from '../screens/customPaint/CustomPaintEditorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { PaintListScreen } from '../screens/lists/PaintListScreen';
import { ModelScreen } from '../screens/models/detail/ModelScreen';
import { DiaryEntryEditorScreen } from '../screens/models/diary/DiaryEntryEditorScreen';
import { ModelEditorScreen } from '../screens/models/editor/ModelEditorScreen';
import { ModelNotesScreen } from '../screens/models/editor/ModelNotesScreen';
import { KitInstructionsScreen } from '../screens/models/kitInstructions/KitInstructionsScreen';
import { ModelsScreen } from '../screens/models/list/ModelsScreen';
import { PaintDetailScreen } from '../screens/paintDetail/PaintDetailScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { AccountScreen } from '../screens/settings/AccountScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StorageScreen } from '../screens/storage/StorageScreen';
import { PaywallScreen } from '../screens/subscription/PaywallScreen';

type ScreenComponents<Names extends keyof AppParamList> = {
  [Name in Names]?: ComponentType<ScreenProps<Name>>;
};

export const TAB_ROOT_SCREENS: ScreenComponents<keyof TabRootParamList> = {
  Settings: SettingsScreen,
  Home: HomeScreen,
  Catalog: CatalogScreen,
  Models: ModelsScreen,
  Lists: ListsScreen,
};

export const BROWSE_SCREENS: ScreenComponents<keyof BrowseParamList> = {
  Brand: BrandScreen,
  CustomPaints: CustomPaintsScreen,
  PaintList: PaintListScreen,
  Model: ModelScreen,
  PaintType: PaintTypeScreen,
  Search: SearchScreen,
  Standard: StandardScreen,
};

export const FULL_SCREENS: ScreenComponents<keyof FullScreenParamList> = {
  Import: ImportScreen,
  Export: ExportScreen,
  Scan: ScanScreen,
  Backups: BackupsScreen,
  Storage: StorageScreen,
  About: AboutScreen,
  Account: AccountScreen,
  ColorMap: ColorMapScreen,
  Mix: MixScreen,
  PhotoColor: PhotoColorScreen,
  ScaleCalculator: ScaleCalculatorScreen,
  SchemeWheel: SchemeWheelScreen,
  SimilarPaints: SimilarPaintsScreen,
  Paywall: PaywallScreen,
  CustomPaintEditor: CustomPaintEditorScreen,
  DiaryEntryEditor: DiaryEntryEditorScreen,
  KitInstructions: KitInstructionsScreen,
  ModelEditor: ModelEditorScreen,
  ModelNotes: ModelNotesScreen,
  PaintDetail: PaintDetailScreen,
};
