import ItemList from "./ItemList";

export default function ItemListScreen({ route }) {
  return <ItemList kind={route.params.kind} />;
}
