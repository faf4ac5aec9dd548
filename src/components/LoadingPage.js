import DelayedContent from "./DelayedContent";
import PageFrame from "./PageFrame";
import Spinner from "./Spinner";
import TitleBanner from "./TitleBanner";

export default function LoadingPage({ title }) {
  return (
    <DelayedContent>
      <PageFrame header={title && <TitleBanner title={title} />} renderScrollView={() => <Spinner />} />
    </DelayedContent>
  );
}
