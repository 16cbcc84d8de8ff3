DROP TABLE number_flags, contact_labels, labels, contact_phones, contacts;
