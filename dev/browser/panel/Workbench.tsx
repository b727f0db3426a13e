export function Workbench({ withPhone }: { withPhone: boolean }) {
  return (
    withPhone && (
      <iframe title="Kerbkey" src={location.href} width={390} height={844} />
    )
  );
}
