DROP TABLE subscriptions, phone_numbers, businesses;
