import ConfirmActions from "./ConfirmActions";
import Sheet from "./Sheet";

export default function ConfirmSheet({ title, ...actionProps }) {
  return (
    <Sheet title={title} onClose={actionProps.onCancel}>
      <ConfirmActions {...actionProps} />
    </Sheet>
  );
}
