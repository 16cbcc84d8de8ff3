DROP TABLE smpp_inbound_segments, smpp_outbound_segments;
