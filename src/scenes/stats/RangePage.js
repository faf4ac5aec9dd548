import { useTranslation } from "react-i18next";
import Page from "@/components/Page";
import SegmentedControl from "@/components/SegmentedControl";
import TitleBanner from "@/components/TitleBanner";
import { RANGES } from "@/utils/statistics/ranges";

// A page that starts with the range switch.
export default function RangePage({ title, subtitle, rangeName, onChangeRange, children }) {
  const { t } = useTranslation();
  const options = Object.keys(RANGES).map((value) => ({ value, label: t(`stats.ranges.${value}`) }));
  return (
    <Page header={<TitleBanner title={title} subtitle={subtitle} />}>
      <SegmentedControl label={t("stats.range")} options={options} value={rangeName} onChange={onChangeRange} />
      {children}
    </Page>
  );
}
