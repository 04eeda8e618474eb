import type { ComponentType } from 'react';

import type {
  AppParamList,
  BrowseParamList,
  FullScreenParamList,
  ScreenProps,
  TabRootParamList,
} from '../routes/appRoutes';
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
import { ConvertPaintsScreen } from '../screens/models/convert/ConvertPaintsScreen';
import { ModelScreen } from '../screens/models/detail/ModelScreen';
import { DiaryEntryEditorScreen } from '../screens/models/diary/DiaryEntryEditorScreen';
import { ModelEditorScreen } from '../screens/models/editor/ModelEditorScreen';
import { ModelNotesScreen } from '../screens/models/editor/ModelNotesScreen';
import { KitInstructionsScreen } from '../screens/models/kitInstructions/KitInstructionsScreen';
import { ModelsScreen } from '../screens/models/list/ModelsScreen';
import { ReorderStepsScreen } from '../screens/models/plan/ReorderStepsScreen';
import { StepEditorScreen } from '../screens/models/plan/StepEditorScreen';
import { ShareBuildScreen } from '../screens/models/share/ShareBuildScreen';
import { YearSummaryScreen } from '../screens/models/year/YearSummaryScreen';
import { PaintDetailScreen } from '../screens/paintDetail/PaintDetailScreen';
import { PaintSetScreen } from '../screens/paintSets/PaintSetScreen';
import { PaintSetsScreen } from '../screens/paintSets/PaintSetsScreen';
import { RecentlyDeletedScreen } from '../screens/recentlyDeleted/RecentlyDeletedScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { AccountScreen } from '../screens/settings/AccountScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StorageScreen } from '../screens/storage/StorageScreen';
import { PaywallScreen } from '../screens/subscription/PaywallScreen';

/** With inlineRequires, a screen's modules are evaluated on the first call of its getter. */
type ScreenGetters<Names extends keyof AppParamList> = {
  [Name in Names]: () => ComponentType<ScreenProps<Name>>;
};

export const TAB_ROOT_SCREENS: ScreenGetters<keyof TabRootParamList> = {
  Catalog: () => CatalogScreen,
  Home: () => HomeScreen,
  Lists: () => ListsScreen,
  Models: () => ModelsScreen,
  Settings: () => SettingsScreen,
};

export const BROWSE_SCREENS: ScreenGetters<keyof BrowseParamList> = {
  Brand: () => BrandScreen,
  CustomPaints: () => CustomPaintsScreen,
  Model: () => ModelScreen,
  PaintList: () => PaintListScreen,
  PaintSets: () => PaintSetsScreen,
  PaintType: () => PaintTypeScreen,
  Search: () => SearchScreen,
  Standard: () => StandardScreen,
  YearSummary: () => YearSummaryScreen,
};

export const FULL_SCREENS: ScreenGetters<keyof FullScreenParamList> = {
  About: () => AboutScreen,
  Account: () => AccountScreen,
  Backups: () => BackupsScreen,
  ColorMap: () => ColorMapScreen,
  CustomPaintEditor: () => CustomPaintEditorScreen,
  DiaryEntryEditor: () => DiaryEntryEditorScreen,
  Export: () => ExportScreen,
  Import: () => ImportScreen,
  ConvertPaints: () => ConvertPaintsScreen,
  KitInstructions: () => KitInstructionsScreen,
  Mix: () => MixScreen,
  ModelEditor: () => ModelEditorScreen,
  ModelNotes: () => ModelNotesScreen,
  PaintDetail: () => PaintDetailScreen,
  PaintSet: () => PaintSetScreen,
  Paywall: () => PaywallScreen,
  PhotoColor: () => PhotoColorScreen,
  RecentlyDeleted: () => RecentlyDeletedScreen,
  ReorderSteps: () => ReorderStepsScreen,
  ScaleCalculator: () => ScaleCalculatorScreen,
  Scan: () => ScanScreen,
  SchemeWheel: () => SchemeWheelScreen,
  ShareBuild: () => ShareBuildScreen,
  SimilarPaints: () => SimilarPaintsScreen,
  StepEditor: () => StepEditorScreen,
  Storage: () => StorageScreen,
};
