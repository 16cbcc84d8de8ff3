-- The numbers that the operator's trunk routes to this server.
CREATE TABLE number_inventory (
    e164 text PRIMARY KEY,
    country text NOT NULL,
    national_number text NOT NULL,
    locality text NOT NULL,
    search_text text NOT NULL,
    is_provisioned boolean NOT NULL DEFAULT false
);
