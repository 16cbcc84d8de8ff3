DROP TABLE availability_settings;
