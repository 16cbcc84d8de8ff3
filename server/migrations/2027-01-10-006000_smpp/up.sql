-- Sent segments that await the receipts of their whole text.
CREATE TABLE smpp_outbound_segments (
    message_id text PRIMARY KEY,
    -- NULL when the receipt arrived before the text's last submit response.
    carrier_ref uuid,
    -- NULL until the receipt arrives.
    is_delivered boolean,
    created_at timestamptz NOT NULL
);
CREATE INDEX smpp_outbound_segments_carrier_ref ON smpp_outbound_segments (carrier_ref);
CREATE INDEX smpp_outbound_segments_created_at ON smpp_outbound_segments (created_at);

-- Segments of long inbound texts. A reported row remains briefly, to recognize its redelivery.
CREATE TABLE smpp_inbound_segments (
    id uuid PRIMARY KEY,
    sender text NOT NULL,
    recipient text NOT NULL,
    reference integer NOT NULL,
    segment_count smallint NOT NULL,
    segment_number smallint NOT NULL CHECK (segment_number BETWEEN 1 AND segment_count),
    data_coding smallint NOT NULL,
    content bytea NOT NULL,
    is_reported boolean NOT NULL,
    received_at timestamptz NOT NULL
);
CREATE INDEX smpp_inbound_segments_parties ON smpp_inbound_segments (sender, recipient);
CREATE UNIQUE INDEX smpp_inbound_segments_pending
    ON smpp_inbound_segments (sender, recipient, reference, segment_count, segment_number)
    WHERE NOT is_reported;
