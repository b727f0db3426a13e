export function Guide({ hasDemoData }: { hasDemoData: boolean }) {
  return (
    <section className="guide">
      <h2>Try a whole trip</h2>
      <ol>
        {hasDemoData ? (
          <li>
            Sign in as the <b>Renter</b>, or sign up and <b>Verify</b> your
            licence below. Pick a car and pay.
          </li>
        ) : (
          <li>
            Sign up and list a car. Sign up as someone else, <b>Verify</b> that
            licence below, and book it.
          </li>
        )}
        <li>
          Under Clock, press <b>To check-in</b> beside that car.
        </li>
        <li>Check in: take four photos, and the car unlocks.</li>
        <li>
          Press <b>To end</b>, then check out and leave a review.
        </li>
        <li>
          Sign in as <b>Renter’s host</b> to see the photos.
        </li>
      </ol>
    </section>
  );
}
